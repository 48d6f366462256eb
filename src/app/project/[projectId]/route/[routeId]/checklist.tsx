import { withProjectAndRoute } from '@/features/projects/withProject';
import { ChecklistScreen } from '@/features/review/ChecklistScreen';

export default withProjectAndRoute(ChecklistScreen);
