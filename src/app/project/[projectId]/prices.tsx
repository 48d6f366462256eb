import { PricesScreen } from '@/features/prices/PricesScreen';
import { withProject } from '@/features/projects/withProject';

export default withProject(PricesScreen);
