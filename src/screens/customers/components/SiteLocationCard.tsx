import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../../components/location/distance';
import {formatCoordinates} from '../../../components/location/formatCoordinates';
import {
  Banner,
  Button,
  Card,
  Heading,
  IconButton,
  IconTile,
  Row,
} from '../../../components/ui';
import {useServices} from '../../../services';
import {findPreciseFix} from '../../startVisit/siteLocation';

interface Props extends Coordinates {
  onChange: (coordinates: Coordinates) => void;
}

export function SiteLocationCard({lat, lng, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {location, links} = useServices();
  const fixRequest = useMutation({
    mutationFn: () => findPreciseFix(location),
    onSuccess: fix => fix && onChange(fix),
  });
  const hasLocation = lat !== null && lng !== null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="mapPin" tone={hasLocation ? 'teal' : 'gray'} />
        <Heading
          title={t(
            hasLocation
              ? 'customers.location.title'
              : 'customers.location.none',
          )}
          subtitle={
            hasLocation
              ? formatCoordinates(lat, lng)
              : t('customers.location.hint')
          }
        />
        {hasLocation && (
          <IconButton
            variant="plain"
            icon="x"
            label={t('customers.location.remove')}
            onPress={() => onChange({lat: null, lng: null})}
          />
        )}
      </Row>
      {fixRequest.data === null && (
        <Banner
          tone="amber"
          message={t('customers.location.unavailable')}
          action={{
            label: t('common.openSettings'),
            onPress: links.openSettings,
          }}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        label={t('customers.location.useCurrent')}
        isLoading={fixRequest.isPending}
        onPress={fixRequest.mutate}
      />
    </Card>
  );
}
