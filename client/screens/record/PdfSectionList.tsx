import type { IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsCompact } from '@/components/useIsCompact';
import type { PdfOptions, PdfSection } from '@/lib/pdf/types';

const SECTION_ROWS: { section: PdfSection; icon: IconName; title: string; subtitle: string }[] = [
  { section: 'scores', icon: 'activity', title: 'Scores', subtitle: 'With your latest answers' },
  {
    section: 'symptoms',
    icon: 'bar-chart-2',
    title: 'Pain and symptoms',
    subtitle: 'Charts and averages',
  },
  { section: 'cycles', icon: 'calendar', title: 'Cycles', subtitle: 'Period dates and lengths' },
  { section: 'treatments', icon: 'plus-square', title: 'Treatments', subtitle: 'Current and past' },
  { section: 'exams', icon: 'disc', title: 'Exams', subtitle: 'With their results' },
  {
    section: 'appointments',
    icon: 'heart',
    title: 'Appointments',
    subtitle: 'With notes and referrals',
  },
  {
    section: 'dayNotes',
    icon: 'lock',
    title: 'Private day notes',
    subtitle: 'Every note in your diary',
  },
];

interface PdfSectionListProps {
  includedSections: PdfOptions['includedSections'];
  onChange: (includedSections: PdfOptions['includedSections']) => void;
}

export function PdfSectionList({ includedSections, onChange }: PdfSectionListProps) {
  const isCompact = useIsCompact();
  return (
    <ListCard>
      {SECTION_ROWS.map(({ section, icon, ...rowProps }) => (
        <SwitchRow
          key={section}
          {...rowProps}
          icon={isCompact ? undefined : icon}
          value={includedSections[section]}
          onChange={(isIncluded) => onChange({ ...includedSections, [section]: isIncluded })}
        />
      ))}
    </ListCard>
  );
}
