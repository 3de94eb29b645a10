import { router } from 'expo-router';

import { routes } from '../../navigation/routes';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tiles';
import { describeTemplate, hasTemplateMenu, showTemplateMenu } from './templateActions';

export function TemplateRow({ template }) {
  const showMenu = hasTemplateMenu(template) ? () => showTemplateMenu(template) : undefined;
  return (
    <ListRow
      hasChevron={!showMenu}
      leading={
        <IconTile icon="clipboard-check-outline" tone={template.active ? 'accent' : 'neutral'} />
      }
      onLongPress={showMenu}
      onPress={() => router.push(routes.template(template.id))}
      subtitle={describeTemplate(template)}
      title={template.name}
      trailing={
        showMenu && (
          <IconButton
            color="textSecondary"
            icon="dots-vertical"
            label={`More actions for ${template.name}`}
            onPress={showMenu}
          />
        )
      }
    />
  );
}
