import {ThemeRoot} from '@styles/ThemeContext';
import {useLayoutEffect, type ReactNode} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {AppText} from '../AppText';
import {PillButton, type Action} from '../PillButton';

export interface DialogProps {
  title: string;
  message?: string;
  /** Cancel first, the main action last. More than two are stacked, the main one on top. */
  actions?: Action[];
  /** The scrim was tapped, or Back or Escape pressed. */
  onClose(): void;
  children?: ReactNode;
}

function Layer({title, onClose, children}: Pick<DialogProps, 'title' | 'onClose' | 'children'>) {
  const reducedMotion = useReducedMotion();
  // iOS presents one Modal at a time, and drops a picker that opens while one is closing.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** The one modal shell. It is open while it is mounted, and a later one stacks above an earlier. */
export function Dialog({title, message, actions = [], onClose, children}: DialogProps) {
  const insets = useSafeAreaInsets();
  // A keyboard that is already up would cover the buttons: nothing tells a new view to avoid it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Layer title={title} onClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemeRoot>
          <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
            <View
              className="flex-1 items-center justify-center bg-black/40 px-4"
              style={{paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12}}>
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={onClose}
                className="absolute inset-0 web:outline-none"
              />
              <View
                onAccessibilityEscape={onClose}
                className="max-h-full w-[328px] max-w-full overflow-hidden rounded-2xl border border-line bg-surface">
                <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                  <View className="gap-4 p-6">
                    <AppText role="heading" aria-level={2} variant="title">
                      {title}
                    </AppText>
                    {message !== undefined && <AppText colour="muted">{message}</AppText>}
                    {children}
                    {actions.length > 0 && (
                      <View
                        className={
                          actions.length > 2
                            ? 'flex-col-reverse gap-2'
                            : 'flex-row flex-wrap-reverse gap-2'
                        }>
                        {actions.map((action, at) => (
                          <PillButton
                            key={action.label}
                            tone={at === actions.length - 1 ? 'primary' : 'soft'}
                            className="grow"
                            {...action}
                          />
                        ))}
                      </View>
                    )}
                  </View>
                </ScrollView>
              </View>
            </View>
          </KeyboardAvoidingView>
        </ThemeRoot>
      </GestureHandlerRootView>
    </Layer>
  );
}
