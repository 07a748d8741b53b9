import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { lightColors } from '../../constants/theme';
import appConfig from '../../app.json';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';
import fontLicence from './fontLicence.json';
import SettingRow from './SettingRow';
import SettingsGroup from './SettingsGroup';

function listTopics(t) {
  const translateAll = (topic, keys) => keys.map((key) => t(`settings.about.${topic}.${key}`));
  const privacy = translateAll('privacy', ['storage', 'tracking']);
  const limits = translateAll('limits', ['anatomy', 'view', 'patient', 'review']);
  const credits = translateAll('credits', ['airway', 'method', 'font']);
  return [
    {
      name: 'privacy',
      icon: 'shield-checkmark',
      tone: 'success',
      paragraphs: [t('common.disclaimer.privacy'), ...privacy],
    },
    { name: 'limits', icon: 'flask', tone: 'violet', paragraphs: limits },
    { name: 'credits', icon: 'library', tone: 'info', paragraphs: credits },
    { name: 'fontLicence', icon: 'document-text', tone: 'neutral', paragraphs: fontLicence },
  ];
}

export default function AboutGroup() {
  const { t } = useTranslation();
  const [openTopic, setOpenTopic] = useState(null);

  return (
    <>
      <SettingsGroup title={t('settings.sections.about')}>
        <SettingRow
          icon="information-circle"
          label={t('common.appName')}
          description={t('settings.about.version', { version: appConfig.expo.version })}
        />
        {listTopics(t).map((topic) => (
          <Touchable key={topic.name} onPress={() => setOpenTopic(topic)}>
            <SettingRow
              icon={topic.icon}
              tone={topic.tone}
              label={t(`settings.about.${topic.name}.title`)}
              description={t(`settings.about.${topic.name}.summary`)}
              accessory={
                <Icon name="chevron-forward" size={18} color={lightColors.textSecondary} />
              }
            />
          </Touchable>
        ))}
      </SettingsGroup>
      {openTopic && (
        <Sheet
          isVisible
          title={t(`settings.about.${openTopic.name}.title`)}
          onDismiss={() => setOpenTopic(null)}
        >
          {openTopic.paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}
