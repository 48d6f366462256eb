import { withProject } from '@/features/projects/withProject';
import { SiteScreen } from '@/features/viewer/SiteScreen';

export default withProject(SiteScreen);
