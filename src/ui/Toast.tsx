import X from 'lucide-react-native/icons/x';
import { createContext, use, useCallback, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, IconButton, type Action } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

const PLAIN_TOAST_MS = 5_000;
const ACTION_TOAST_MS = 20_000;

interface Toast {
  message: string;
  /** An error stays until it is dismissed or replaced. */
  isError?: boolean;
  action?: Action;
}

type ShowToast = (toast: Toast | null) => void;

interface Outlets {
  toast: Toast | null;
  topOutletId?: string;
  addOutlet: (id: string) => () => void;
}

const ShowContext = createContext<ShowToast>(() => {});
const OutletsContext = createContext<Outlets>({ toast: null, addOutlet: () => () => {} });

export function useToast(): ShowToast {
  return use(ShowContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, showToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const addOutlet = useCallback((id: string) => {
    setOutletIds((ids) => [...ids, id]);
    return () => setOutletIds((ids) => ids.filter((other) => other !== id));
  }, []);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast || toast.isError) return;
    const timer = setTimeout(() => showToast(null), toast.action ? ACTION_TOAST_MS : PLAIN_TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const outlets = useMemo(() => ({ toast, topOutletId: outletIds.at(-1), addOutlet }), [toast, outletIds, addOutlet]);
  return (
    <ShowContext value={showToast}>
      <OutletsContext value={outlets}>{children}</OutletsContext>
    </ShowContext>
  );
}

/** Each screen, sheet and dialog has one. The toast shows in the last to have opened. */
export function ToastOutlet({ errorsOnly, style }: { errorsOnly?: boolean; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const id = useId();
  const showToast = useToast();
  const { toast, topOutletId, addOutlet } = use(OutletsContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);

  if (!toast || topOutletId !== id || (errorsOnly && !toast.isError)) return null;
  return (
    <Row
      role={toast.isError ? 'alert' : 'status'}
      gap="none"
      style={[styles.toast, toast.isError && styles.error, style]}
    >
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && <Button variant="quiet" {...toast.action} />}
      <IconButton label="Dismiss" icon={X} onPress={() => showToast(null)} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: { borderWidth: 2, borderColor: colors.ink, borderRadius: RADIUS, backgroundColor: colors.panel },
  error: { borderColor: colors.danger, backgroundColor: colors.dangerWash },
  message: { flex: 1, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
}));
