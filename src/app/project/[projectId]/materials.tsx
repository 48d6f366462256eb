import { withProject } from '@/features/projects/withProject';
import { ShoppingListScreen } from '@/features/review/ShoppingListScreen';

export default withProject(ShoppingListScreen);
