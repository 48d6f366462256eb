import { FittingsScreen } from '@/features/fittings/FittingsScreen';
import { withProject } from '@/features/projects/withProject';

export default withProject(FittingsScreen);
