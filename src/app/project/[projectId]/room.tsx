import { withProject } from '@/features/projects/withProject';
import { RoomScreen } from '@/features/site/RoomScreen';

export default withProject(RoomScreen);
