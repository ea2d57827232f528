import { Message } from '@/components/ui/Screen';

export default function NotFound() {
  return (
    <Message
      title="Not found"
      text="There is no such page. Go back and pick a tool from the list."
    />
  );
}
