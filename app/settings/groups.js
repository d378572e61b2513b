import { LabelListScreen } from '../../src/components/members/labels/LabelListScreen';

export default function GroupsRoute() {
  return <LabelListScreen kind="group" />;
}
