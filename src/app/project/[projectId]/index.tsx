import { withProject } from '@/features/projects/withProject';
import { ProjectScreen } from '@/features/projects/ProjectScreen';

export default withProject(ProjectScreen);
