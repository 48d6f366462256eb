import { withProjectAndRoute } from '@/features/projects/withProject';
import { CompareScreen } from '@/features/routes/compare/CompareScreen';

export default withProjectAndRoute(CompareScreen);
