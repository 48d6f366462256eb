import { withProjectAndRoute } from '@/features/projects/withProject';
import { RouteViewScreen } from '@/features/viewer/RouteViewScreen';

export default withProjectAndRoute(RouteViewScreen);
