import { withProject } from '@/features/projects/withProject';
import { PlanScreen } from '@/features/routes/plan/PlanScreen';

export default withProject(PlanScreen);
