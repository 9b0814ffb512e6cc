import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_SCALE, MIN_SCALE, zoomed, type Camera } from '@/core/map/camera';
import { Icon, type IconName } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { RADIUS, SPACE, TOUCH_SIZE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import type { CameraRig } from './cameraRig';

interface Props {
  rig: CameraRig;
  scale: number;
  home: Camera;
}

export function ZoomButtons({ rig, scale, home }: Props): ReactElement {
  const { ground, outline } = useColors();
  const button = (label: string, icon: IconName, to: () => Camera, disabled = false): ReactElement => (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => rig.glideTo(to())}
      style={[styles.button, { backgroundColor: ground, borderColor: outline }]}
    >
      <Icon name={icon} color="accent" />
    </Touchable>
  );
  return (
    <Column gap="xs" style={styles.buttons}>
      {button('Zoom in', 'plus', () => zoomed(rig.target(), 2), scale >= MAX_SCALE)}
      {button('Zoom out', 'minus', () => zoomed(rig.target(), 1 / 2), scale <= MIN_SCALE)}
      {button('Recentre', 'pin', () => home)}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
  button: {
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
