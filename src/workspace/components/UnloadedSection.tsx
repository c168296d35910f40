import type { ReactNode } from 'react';
import { Panel, PlaceholderRows, Section } from '../../shared/ui';
import type { Reading } from '../hooks/useResource';
import { PartFailure } from './Failures';

interface UnloadedSectionProps {
  title: string;
  reading: Reading<unknown>;
  /** The shape of what is coming. One row, unless given. */
  placeholder?: ReactNode;
}

/** A section that has no value to show: it is loading, or it has failed, alone. */
export function UnloadedSection({ title, reading, placeholder }: UnloadedSectionProps) {
  const { failure } = reading;
  return (
    <Section title={title}>
      <Panel>
        {failure ? (
          <PartFailure {...reading} failure={failure} />
        ) : (
          (placeholder ?? <PlaceholderRows count={1} />)
        )}
      </Panel>
    </Section>
  );
}
