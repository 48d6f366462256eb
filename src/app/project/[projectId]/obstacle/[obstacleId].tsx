import { withProject } from '@/features/projects/withProject';
import { ObstacleScreen } from '@/features/site/ObstacleScreen';

export default withProject(ObstacleScreen);
