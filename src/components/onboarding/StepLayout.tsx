import type { ReactNode } from 'react';

import { ScreenTitle } from '../layout/ScreenTitle';
import { ScreenFooter, ScrollContent } from '../layout/ScrollScreen';
import { type Action, Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';

interface StepLayoutProps {
  icon: IconName;
  title: string;
  text: string;
  mainAction: Action;
  skipAction: Action;
  children: ReactNode;
}

export function StepLayout({
  icon,
  title,
  text,
  mainAction,
  skipAction,
  children,
}: StepLayoutProps) {
  return (
    <>
      {/* Focusable, since it holds no control through which a keyboard could scroll it. */}
      <ScrollContent tabIndex={0}>
        <IconCircle name={icon} size={72} isSolid />
        <ScreenTitle variant="display">{title}</ScreenTitle>
        <Typography variant="lead">{text}</Typography>
        {children}
      </ScrollContent>
      <ScreenFooter>
        <Button {...mainAction} />
        <Button {...skipAction} appearance="text" />
      </ScreenFooter>
    </>
  );
}
