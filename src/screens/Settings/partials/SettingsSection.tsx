import type {ReactNode} from 'react';
import {Card} from '@components/atoms/Card';
import {SectionHeader} from '@components/molecules/SectionHeader';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({title, children}: SettingsSectionProps) {
  return (
    <>
      <SectionHeader variant="label" title={title} />
      <Card isList>{children}</Card>
    </>
  );
}
