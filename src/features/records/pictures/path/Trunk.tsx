import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cablesOn, recordsOn, type CablePath } from '../../../../netbox/pictures/paths';
import { endNames, inNameOrder, unusualStatus } from '../../../../netbox/pictures/pathStages';
import type { RecordRef } from '../../../../netbox/records/model';
import { Chip, Row } from '../../../../shared/ui';
import { LongPanel } from '../LongPanel';
import { PathDrawing } from './PathDrawing';

function flagOf(path: CablePath) {
  if (path.ending === 'short' || path.ending === 'split') return path.ending;
  return path.isInactive || cablesOn(path).some(unusualStatus) ? 'inactive' : undefined;
}

/** One of the paths that a trunk carries: its two ends, which open into the whole way. */
const Pair = memo(function Pair({ path, subject }: { path: CablePath; subject: RecordRef }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { from, to } = endNames(path);
  const flag = flagOf(path);
  return (
    <>
      <Row
        title={from}
        subtitle={`→ ${to}`}
        aside={flag && <Chip label={t(`pictures.path.flags.${flag}`)} hue="yellow" />}
        cue={isOpen ? 'keyboard_arrow_up' : 'keyboard_arrow_down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <PathDrawing path={path} subject={subject} />}
    </>
  );
});

export function Trunk({ paths, subject }: { paths: CablePath[]; subject: RecordRef }) {
  const ordered = useMemo(() => inNameOrder(paths), [paths]);
  return (
    <LongPanel
      items={ordered}
      rowFor={path => <Pair key={recordsOn(path).join()} path={path} subject={subject} />}
    />
  );
}
