import { withProjectAndRoute } from '@/features/projects/withProject';
import { RouteEditorScreen } from '@/features/routes/editor/RouteEditorScreen';

export default withProjectAndRoute(RouteEditorScreen);
