import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';
import { Row } from './layout';
import { Keypad } from './length/Keypad';
import { KeypadHostContext, usePageKeypad } from './length/keypadHost';
import { RADIUS, SPACE, themedStyles, useIsWide } from './theme';
import { ToastOutlet } from './Toast';

const CONTENT_WIDTHS = { reading: 720, full: 1280 };

export interface PageProps extends HeaderProps {
  /** Fills the box that it is given: beside the content when wide, and leading it otherwise. */
  picture?: ReactNode;
  /** On a narrow screen. Zero leaves the picture out there. */
  pictureHeight?: number;
  /** The main action, and at most two others. */
  footer?: ReactNode;
  width?: keyof typeof CONTENT_WIDTHS;
  /** The content fills the page edge to edge and does not scroll. */
  isCanvas?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame that screens and sheets share. */
export function Page(props: PageProps): ReactNode {
  const { picture, pictureHeight = 220, footer, width = 'reading', isCanvas, scrollRef, children, ...header } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSplit = useIsWide() && Boolean(picture);
  const measure = [styles.measure, { maxWidth: CONTENT_WIDTHS[width] }];
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(scrollRef, () => scroller.current as ScrollView);
  const keypad = usePageKeypad(scroller);
  const isOnItsSide = useIsPhoneOnItsSide();
  const keys = keypad.target && <Keypad target={keypad.target} />;
  const keypadPlace = keys && (isOnItsSide ? 'beside' : 'below');
  const content = <KeypadHostContext value={keypad.host}>{children}</KeypadHostContext>;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Header {...header} />
      <View style={styles.columns}>
        <View style={isSplit ? styles.besidePicture : styles.fill}>
          {isCanvas ? (
            <View style={styles.fill}>{content}</View>
          ) : (
            <ScrollView
              ref={scroller}
              onLayout={keypad.revealField}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[measure, styles.content]}
            >
              {Boolean(picture) && !isSplit && pictureHeight > 0 && (
                <View style={[styles.leadingPicture, { height: pictureHeight }]}>{picture}</View>
              )}
              {content}
            </ScrollView>
          )}
          <View style={measure}>
            <ToastOutlet style={styles.toast} />
          </View>
          <View style={[Boolean(footer) && styles.footer, keypadPlace !== 'below' && { paddingBottom: insets.bottom }]}>
            {Boolean(footer) && (
              <Row wrap style={[measure, styles.actions]}>
                {footer}
              </Row>
            )}
          </View>
          {keypadPlace === 'below' && keys}
        </View>
        {isSplit && <View style={styles.sidePicture}>{picture}</View>}
        {keypadPlace === 'beside' && <View style={styles.sideKeypad}>{keys}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** It has room for the keypad only beside the page. */
function useIsPhoneOnItsSide(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 500 && width > 600;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  besidePicture: { width: '40%', minWidth: 440, maxWidth: 620 },
  measure: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACE.xl - SPACE.xs, padding: SPACE.md, paddingBottom: SPACE.xl },
  leadingPicture: {
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
  sidePicture: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.rule, backgroundColor: colors.canvas },
  sideKeypad: { width: 350, justifyContent: 'flex-end', borderLeftWidth: 1, borderLeftColor: colors.rule },
  toast: { marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
  footer: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.panel },
  actions: { padding: SPACE.md },
}));
