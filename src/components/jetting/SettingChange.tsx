import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { describeSetting, describeValue } from '../../modules/wording/describeJetting';
import type { Carb } from '../../modules/jetting/carb';
import { type CarbSetting, caveatOf } from '../../modules/jetting/differences';
import { dotted } from '../../utils/text';
import { Caption, Column, Divider, Row, Text } from '../ui';
import { FromTo } from './FromTo';

interface Props extends PropsWithChildren {
  setting: CarbSetting;
  from: Carb;
  to: Carb;
  remark?: string | false;
}

/** One job at the kart, in a mechanic's words. Its children stand at the end of the row. */
export function SettingChange({ setting, from, to, remark, children }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const caveat = caveatOf(setting, from, to);
  const instruction = dotted(
    describeSetting(setting, to, locale),
    remark,
    caveat && t(`caveats.${caveat}`),
  );
  return (
    <>
      <Divider />
      <Row spread wrap>
        <Column gap="none" style={styles.words}>
          <Text variant="strong">{t(`factors.${setting}`)}</Text>
          {instruction !== '' && <Caption>{instruction}</Caption>}
        </Column>
        <Row style={styles.values}>
          <FromTo
            variant="title"
            from={describeValue(setting, from[setting], locale)}
            to={describeValue(setting, to[setting], locale)}
          />
          {children}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: 112 },
  values: { marginLeft: 'auto' },
});
