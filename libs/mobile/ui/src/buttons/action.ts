import type { IconName } from '../icons/glyphs';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonAction extends Action {
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export interface IconAction extends Action {
  icon: IconName;
}
