import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type { Credit } from '../../../i18n/credits';

export function CreditSection({ title, credits }: { title: string; credits: Credit[] }): ReactNode {
  const openLink = useOpenLink();
  return (
    <>
      <SectionHeader variant="label" title={title} />
      <ListGroup>
        {credits.map(({ url, ...content }) => (
          <ListRow
            key={content.title}
            {...content}
            onPress={url ? () => openLink(url) : undefined}
          />
        ))}
      </ListGroup>
    </>
  );
}
