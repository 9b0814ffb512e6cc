import type { ReactElement, ReactNode } from 'react';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

interface Props {
  title: string;
  detail: string;
  children?: ReactNode;
}

/** A row's title with its detail beside it, which leaves the next line for its condition. */
export function RowHeading({ title, detail, children }: Props): ReactElement {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Text variant="strong">{title}</Text>
      <Text variant="small" color="muted">
        {detail}
      </Text>
      {children}
    </Row>
  );
}
