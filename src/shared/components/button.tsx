import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import type { ColorName } from '@core/theme';

import { mergeClassNames } from '../utils';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_STYLES = {
  primary: { container: 'bg-accent', text: 'text-accent-foreground', icon: 'accent-foreground' },
  secondary: { container: 'border border-border bg-card', text: '', icon: 'foreground' },
  destructive: { container: 'bg-error', text: 'text-card', icon: 'card' },
  destructiveOutline: {
    container: 'border border-border bg-card',
    text: 'text-error',
    icon: 'error',
  },
  link: { container: 'min-h-11 min-w-11 px-1', text: 'text-accent-text', icon: 'accent-text' },
  mutedLink: { container: 'min-h-11 min-w-11 px-1', text: 'font-body text-muted', icon: 'muted' },
} satisfies Record<string, { container: string; text: string; icon: ColorName }>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_STYLES;
  icon?: LucideIcon;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  className,
  ...props
}: ButtonProps): ReactElement {
  const styles = VARIANT_STYLES[variant];

  return (
    <Touchable
      className={mergeClassNames(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-[20px] px-4',
        styles.container,
        className,
      )}
      {...props}
    >
      {icon && <Icon source={icon} color={styles.icon} size={20} />}
      <Text
        variant="strong"
        className={mergeClassNames('shrink text-center text-[17px]', styles.text)}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function HeaderButton(props: ButtonProps): ReactElement {
  return <Button testID="header-button" variant="link" className="px-2" {...props} />;
}
