import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  ArtTile,
  Button,
  Card,
  Icon,
  ListRow,
  SegmentedControl,
  Sheet,
} from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { GRADIENTS, radii, spacing } from '../../../theme/index.js';

const IDEAS_BY_ELIGIBILITY = {
  parent: {
    prompts: ['dayOff', 'personality', 'smallJoy', 'familyLife', 'pace', 'future'],
    examples: ['gentle', 'cheerful', 'apart'],
  },
  open: {
    prompts: ['dayOff', 'personality', 'smallJoy', 'motivation', 'support', 'future'],
    examples: ['sincere', 'easygoing'],
  },
};
const ART_BY_PROMPT = {
  dayOff: 'sandwich',
  personality: 'speech-balloon',
  smallJoy: 'hot-beverage',
  familyLife: 'house-with-garden',
  pace: 'turtle',
  motivation: 'seedling',
  support: 'handshake',
  future: 'sunflower',
};

/** Writing prompts and examples for the member's eligibility. `onChoose` receives text to add. */
export function IntroIdeasSheet({ onChoose, ...sheetProps }) {
  const { t } = useTranslation();
  const { prompts, examples } = IDEAS_BY_ELIGIBILITY[useMember().eligibility];
  const [tab, setTab] = useState('prompts');
  const tabs = ['prompts', 'examples'].map((value) => ({
    value,
    label: t(`profile.ideas.${value}Tab`),
  }));

  function chooseText(text) {
    sheetProps.onClose();
    onChoose(text);
  }

  function renderPrompt(name, index) {
    const opening = t(`profile.ideas.prompts.${name}.opening`);
    return (
      <ListRow
        key={name}
        title={t(`profile.ideas.prompts.${name}.question`)}
        subtitle={`${opening.trim()}…`}
        leading={
          <ArtTile
            name={ART_BY_PROMPT[name]}
            size={28}
            gradientIndex={index % GRADIENTS.length}
            style={styles.art}
          />
        }
        trailing={<Icon name="add-circle" size={24} color="accent" />}
        onPress={() => chooseText(opening)}
      />
    );
  }

  function renderExample(name) {
    const text = t(`profile.ideas.examples.${name}.text`);
    return (
      <Card key={name} title={t(`profile.ideas.examples.${name}.title`)} style={styles.example}>
        <AppText>{text}</AppText>
        <Button
          isCompact
          variant="secondary"
          label={t('profile.ideas.useExample')}
          onPress={() => chooseText(text)}
        />
      </Card>
    );
  }

  return (
    <Sheet
      isTall
      title={t('profile.ideas.title')}
      header={<SegmentedControl isTabList options={tabs} value={tab} onChange={setTab} />}
      {...sheetProps}
    >
      <AppText variant="caption" color="textMuted">
        {t(`profile.ideas.${tab}Hint`)}
      </AppText>
      {tab === 'prompts' ? prompts.map(renderPrompt) : examples.map(renderExample)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  art: { width: 44, height: 44, borderRadius: radii.input },
  example: { gap: spacing.md },
});
