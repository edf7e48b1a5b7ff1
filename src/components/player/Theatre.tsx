import {Screen} from '@components/common';
import type {Player} from '@hooks/learn/usePlayer';
import {CLIP_FORMAT} from '@loopling/render';
import {COLUMN, COLUMN_WIDTH} from '@styles/layout';
import type {Stretch} from '@utils/player/timeline';
import clsx from 'clsx';
import {StatusBar} from 'expo-status-bar';
import {useCallback, useRef, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Caption} from './Caption';
import {ShowPictureContext} from './Chapters';
import {Controls} from './Controls';
import {Legend} from './Legend';
import {RowPanel} from './RowPanel';
import {Stage} from './Stage';

interface Props {
  title: string;
  player: Player;
  watched?: Stretch[];
  footer?: ReactNode;
  children: ReactNode;
}

const SHAPE = CLIP_FORMAT.width / CLIP_FORMAT.height;
/** Of the window's height, so that the controls are in view under it. */
const TALLEST = 0.4;
const TWO_COLUMNS_FROM = 540;

/** A screen round a video: above the page, beside it in a wide window, or alone with its controls. */
export function Theatre({title, player, watched, footer, children}: Props) {
  const {width, height} = useWindowDimensions();
  const page = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const {fullScreen} = player;
  const beside = width >= TWO_COLUMNS_FROM && width > height;
  const pinned = beside || fullScreen;
  const showPicture = useCallback(() => page.current?.scrollTo({y: 0, animated}), [animated]);

  return (
    <Screen
      title={fullScreen ? undefined : title}
      onBack={player.back}
      footer={pinned ? undefined : footer}>
      {fullScreen && <StatusBar hidden />}
      <View className={clsx('flex-1', beside && 'flex-row')}>
        {pinned && (
          <View className="flex-1">
            <Stage player={player} />
            <Caption player={player} />
          </View>
        )}
        <View
          className={clsx(
            beside && 'min-w-[296px] border-l border-line',
            beside ? (fullScreen ? 'w-[296px]' : 'w-[46%]') : fullScreen ? 'max-h-[50%]' : 'flex-1',
          )}>
          <ScrollView
            ref={page}
            contentContainerClassName={clsx(fullScreen && 'grow justify-center')}>
            <View className={COLUMN}>
              {!pinned && (
                <>
                  <View
                    className="w-full"
                    style={{
                      height: Math.min(Math.min(width, COLUMN_WIDTH) / SHAPE, height * TALLEST),
                    }}>
                    <Stage player={player} />
                  </View>
                  <Caption player={player} />
                </>
              )}
              <View className={clsx('gap-3 pb-4', beside ? 'px-3' : 'px-4')}>
                <Controls player={player} watched={watched} />
                <RowPanel player={player} />
                <Legend player={player} />
                <ShowPictureContext value={showPicture}>
                  {!fullScreen && children}
                </ShowPictureContext>
              </View>
            </View>
          </ScrollView>
          {beside && !fullScreen && footer && (
            <View className="border-t border-line bg-surface px-4 py-2">{footer}</View>
          )}
        </View>
      </View>
    </Screen>
  );
}
