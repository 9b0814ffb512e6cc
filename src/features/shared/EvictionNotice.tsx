import { useState, type ReactElement } from 'react';
import { useEvictionRisk } from '@/services/eviction';
import type { HomeScreenWay } from '@/services/storageTypes';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import type { Action } from '@/ui/Touchable';

const STEPS = {
  safari:
    'Tap Share, then Add to Home Screen (Add to Dock on a Mac). That app keeps its data but starts empty, so back up here first, then tap Restore in its About tab.',
  menu: 'Choose Add to Home Screen or Install in the browser’s menu, where it has one. If the browser asks to keep this site’s data, allow it.',
};

function HomeScreenOffer({ way }: { way: HomeScreenWay }): ReactElement {
  if (way.by === 'prompt') return <Button icon="plus" label="Add to Home Screen" onPress={way.ask} />;
  return (
    <Column gap="xs">
      <Text variant="strong">Add to Home Screen</Text>
      <Text>{STEPS[way.by]}</Text>
    </Column>
  );
}

/** One row that leads to the remedies, in a browser that may clear saved work. Elsewhere it is nothing. */
export function EvictionNotice({ onBackUp }: { onBackUp: Action }): ReactElement | null {
  const risk = useEvictionRisk();
  const [isOpen, setIsOpen] = useState(false);
  if (!risk) return null;
  const { homeScreen } = risk;
  return (
    <>
      <ListItem
        icon="alert"
        title="This browser may erase your work"
        detail={homeScreen ? 'Back up, or add to Home Screen' : 'Keep a backup'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Keep your work" closeLabel="Close" onClose={() => setIsOpen(false)}>
          <Text>
            {homeScreen?.by === 'safari'
              ? 'Safari can erase a site’s data after seven days without a visit.'
              : 'The browser can erase this site’s data when the device runs low on space.'}
          </Text>
          <Button kind="primary" icon="share" label="Back up now" onPress={onBackUp} />
          {homeScreen && <HomeScreenOffer way={homeScreen} />}
        </Dialog>
      )}
    </>
  );
}
