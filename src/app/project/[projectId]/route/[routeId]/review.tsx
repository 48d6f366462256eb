import { withProjectAndRoute } from '@/features/projects/withProject';
import { ReviewScreen } from '@/features/review/ReviewScreen';

export default withProjectAndRoute(ReviewScreen);
