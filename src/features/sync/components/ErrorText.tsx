import { AppText } from '@/components/AppText';

export function ErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <AppText role="alert" color="danger">
      {message}
    </AppText>
  );
}
