import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { editorCopy } from '../i18n/editor';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title: string;
  message: string;
  art: ReactNode;
}

/** The content of a detail screen whose subject was removed while the screen was open. */
export function NotFoundState(props: NotFoundStateProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={
        <Button label={editorCopy.goBack} variant="secondary" onPress={() => navigation.goBack()} />
      }
    />
  );
}
