import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { locationCopy } from '../../../i18n/location';
import { qiblaCopy } from '../../../i18n/qibla';
import type { SavedLocation } from '../../../store/locationStore';
import { spacing } from '../../../theme';
import { calculateKaabaDistanceKm, calculateQiblaBearing } from '../../../utils/qiblaBearing';
import { useQiblaCompass } from '../useQiblaCompass';
import { CompassFace } from './CompassFace';

/** Within this distance, a city centre or an approximate position can give any bearing. */
const MIN_RELIABLE_DISTANCE_KM = 10;
/** At a larger scale some headings wrap, which would move the dial as the phone turns. */
const MAX_GUIDANCE_FONT_SCALE = 1.2;

export function QiblaGuide({ location }: { location: SavedLocation }): ReactNode {
  const bearing = calculateQiblaBearing(location);
  const distanceKm = calculateKaabaDistanceKm(location);
  const { heading, status, needsCalibration } = useQiblaCompass(location, bearing);
  const hasCompass = status !== 'unavailable';
  const guidance = hasCompass ? qiblaCopy.guidance[status] : qiblaCopy.formatDirection(bearing);

  useAnnouncement(guidance);
  useAnnouncement(needsCalibration ? qiblaCopy.calibration : null);

  return (
    <>
      <View style={styles.guidance}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
          color={status === 'aligned' ? 'primary' : 'textPrimary'}
          align="center"
        >
          {guidance}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {hasCompass ? qiblaCopy.holdFlat : qiblaCopy.formatNoCompass(bearing)}
        </Text>
      </View>
      {distanceKm < MIN_RELIABLE_DISTANCE_KM && <Notice message={qiblaCopy.nearKaaba} />}
      <CompassFace heading={heading} bearing={bearing} status={status} />
      {needsCalibration && <Notice variant="warning" message={qiblaCopy.calibration} />}
      <View style={styles.measurements}>
        <MeasurementCard
          value={qiblaCopy.formatBearing(bearing)}
          caption={qiblaCopy.fromTrueNorth}
        />
        <MeasurementCard value={qiblaCopy.formatDistance(distanceKm)} caption={qiblaCopy.toKaaba} />
      </View>
      <PrivacyNote
        message={
          location.cityName ? qiblaCopy.formatPrivacyNote(location.cityName) : locationCopy.privacy
        }
      />
    </>
  );
}

function MeasurementCard({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <Card accessible style={styles.measurement}>
      <Text variant="heading" align="center">
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  guidance: { gap: spacing.xs },
  measurements: { flexDirection: 'row', gap: spacing.md },
  measurement: { flex: 1, gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
