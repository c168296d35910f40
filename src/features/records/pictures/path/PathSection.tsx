import { useTranslation } from 'react-i18next';
import { cablePaths, type PathPicture } from '../../../../netbox/pictures/paths';
import { Panel, Section } from '../../../../shared/ui';
import { UnloadedSection, useResource } from '../../../../workspace';
import { PathDrawing, PathPlaceholder } from './PathDrawing';
import { PathNote } from './PathNote';
import { Trunk } from './Trunk';

export function PathSection({ picture }: { picture: PathPicture }) {
  const { t } = useTranslation();
  const reading = useResource(cablePaths(picture));
  const title = t('pictures.path.title');
  if (!reading.value) {
    return <UnloadedSection title={title} reading={reading} placeholder={<PathPlaceholder />} />;
  }

  const { subject } = picture;
  const { paths, portsLeft } = reading.value;
  const only = paths.length === 1 ? paths[0] : undefined;
  return (
    <Section
      title={only ? title : t('pictures.path.trunk')}
      count={only ? undefined : paths.length}
    >
      {only ? (
        <Panel>
          <PathDrawing path={only} subject={subject} />
        </Panel>
      ) : (
        <Trunk paths={paths} subject={subject} />
      )}
      {portsLeft > 0 && (
        <PathNote icon="info" text={t('pictures.path.portsLeft', { count: portsLeft })} />
      )}
    </Section>
  );
}
