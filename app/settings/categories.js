import { LabelListScreen } from '../../src/components/members/labels/LabelListScreen';

export default function CategoriesRoute() {
  return <LabelListScreen kind="category" />;
}
