import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { splitAtLinks } from '@/lib/links';
import { useLinkProps } from './useLinkProps';

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

const Link = ({ url }: { url: string }) => (
  <Text kind="inherit" tone="accent" style={styles.link} {...useLinkProps(url)}>
    {url}
  </Text>
);

/** What somebody wrote, with its https addresses as links. A link always reads as the address that it opens. */
export const LinkedText = ({ children }: { children: string }) => (
  <Text selectable>
    {splitAtLinks(children).map(({ text, isLink }, index) => (isLink ? <Link key={index} url={text} /> : text))}
  </Text>
);
