import {AppText, Dialog} from '@components/common';
import type {Tracker} from '@hooks/tracker/useTracker';
import type {Project} from '@loopling/contract';
import {whereabouts} from '@loopling/craft';
import {agoWords, placeWords} from '@utils/trackerWords';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {HistoryLines} from '../HistoryLines';

interface Props {
  tracker: Tracker;
  onClose(): void;
}

function PlaceButton({
  tracker: {guide, now},
  place,
  kind,
  onPress,
}: {
  tracker: Tracker;
  place: Project;
  kind: 'keep' | 'restore';
  onPress(): void;
}) {
  const {t} = useTranslation();
  const time = agoWords(
    t,
    Math.floor(Date.parse(place.updatedAt) / 1000),
    Math.floor(now() / 1000),
  );
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="rounded-xl border border-dye-300 bg-dye-100 px-4 py-3 active:opacity-60">
      <AppText variant="label" colour="dye">
        {t(`tracker.otherPlace.${kind}`)}
      </AppText>
      <AppText variant="strong">{placeWords(t, whereabouts(guide, place))}</AppText>
      <AppText variant="caption" colour="muted">
        {time}
      </AppText>
    </Pressable>
  );
}

function RestoreButton({tracker, place, onClose}: Props & {place: Project}) {
  const restore = () => {
    onClose();
    void tracker.offers.restorePlace(place);
  };
  return <PlaceButton tracker={tracker} place={place} kind="restore" onPress={restore} />;
}

export function OtherPlaceDialog({tracker, lost, onClose}: Props & {lost: Project}) {
  const {t} = useTranslation();
  const stay = () => {
    onClose();
    void tracker.offers.declinePlace(lost);
  };
  return (
    <Dialog
      title={t('tracker.otherPlace.title')}
      message={t('tracker.otherPlace.message')}
      onClose={onClose}
      actions={[{label: t('tracker.otherPlace.later'), tone: 'surface', onPress: onClose}]}>
      <PlaceButton tracker={tracker} place={tracker.project} kind="keep" onPress={stay} />
      <RestoreButton tracker={tracker} place={lost} onClose={onClose} />
    </Dialog>
  );
}

export function HistoryDialog({tracker, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('tracker.history.title')}
      onClose={onClose}
      actions={[{label: t('common.close'), tone: 'soft', onPress: onClose}]}>
      <View className="gap-2">
        <HistoryLines tracker={tracker} />
      </View>
      {tracker.mood !== 'finished' &&
        tracker.offers.otherPlaces.map(place => (
          <RestoreButton key={place.updatedAt} tracker={tracker} place={place} onClose={onClose} />
        ))}
    </Dialog>
  );
}

const SHOWN_LINES = 4;

export function UpdateDialog({tracker, lines, onClose}: Props & {lines: string[]}) {
  const {t} = useTranslation();
  const settle = (take: boolean) => () => {
    onClose();
    void tracker.offers.settleUpdate(take);
  };
  return (
    <Dialog
      title={t('tracker.update.title')}
      message={t('tracker.update.message')}
      onClose={onClose}
      actions={[
        {label: t('tracker.update.keep'), onPress: settle(false)},
        {label: t('tracker.update.take'), onPress: settle(true)},
      ]}>
      {lines.length > 0 && (
        <View className="gap-1 rounded-xl bg-dye-100 p-3">
          {lines.slice(0, SHOWN_LINES).map((line, at) => (
            <AppText key={at} variant="small" colour="onDye">
              {line}
            </AppText>
          ))}
          {lines.length > SHOWN_LINES && (
            <AppText variant="caption" colour="dye">
              {t('tracker.update.more', {count: lines.length - SHOWN_LINES})}
            </AppText>
          )}
        </View>
      )}
    </Dialog>
  );
}
