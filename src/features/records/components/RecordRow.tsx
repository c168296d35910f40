import { memo } from 'react';
import { kindOf } from '../../../netbox/kinds';
import type { RecordSummary } from '../../../netbox/records/model';
import { Chip, Row } from '../../../shared/ui';
import { useLinks } from '../../../workspace';

export function StatusChip({ record }: { record: RecordSummary }) {
  return record.statusLabel ? <Chip label={record.statusLabel} hue={record.statusHue} /> : null;
}

export const RecordRow = memo(function RecordRow({ record }: { record: RecordSummary }) {
  return (
    <Row
      title={record.display}
      subtitle={record.subtitle}
      mono={kindOf(record.type).mono}
      aside={<StatusChip record={record} />}
      {...useLinks().toRecord(record)}
    />
  );
});
