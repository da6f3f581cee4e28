import { spacing } from '../../../shared/theme';
import { IconTile, Stack, Text } from '../../../shared/ui';

/** An outcome shown in place of a form; `children` are its actions. */
export function AuthNotice({ icon, tone, title, message, children }) {
  return (
    <>
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap={spacing.xs} aria-live="polite">
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Stack>
      <Stack gap={spacing.sm}>{children}</Stack>
    </>
  );
}
