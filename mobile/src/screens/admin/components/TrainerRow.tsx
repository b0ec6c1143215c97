import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Trainer } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useUser } from '../../../hooks/useAccount';
import { peopleCopy } from '../../../i18n/people';

export function TrainerRow({ trainer }: { trainer: Trainer }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const name = trainer.displayName || peopleCopy.notSignedIn;
  return (
    <ListRow
      leading={<Avatar name={trainer.displayName || trainer.email} />}
      overline={trainer.isAdmin ? peopleCopy.admin : undefined}
      title={trainer.id === user.id ? peopleCopy.formatOwnName(name) : name}
      subtitle={
        trainer.displayName
          ? peopleCopy.formatLoad(trainer.activeStudentCount, trainer.acceptingStudents)
          : trainer.email
      }
      onPress={() => navigation.navigate('TrainerDetail', { trainerId: trainer.id })}
    />
  );
}
