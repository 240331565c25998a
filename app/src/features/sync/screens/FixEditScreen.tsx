import { type ReactElement, useMemo, useState } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import { messageOf } from '../../../api';
import {
  Banner,
  CardCell,
  listContent,
  LongList,
  ModalScreen,
  Row,
  TextField,
  useSelection,
} from '../../../components';
import { useAccount } from '../../../hooks';
import { useServices } from '../../../services';
import { Thumbnail } from '../../../shared/pictures';
import { space } from '../../../theme';
import { type Part, partsOf, revise } from '../editParts';

/** Longer text gets a field of several lines. */
const LINE_LENGTH = 40;
const CONTENT = { ...listContent, paddingTop: space.md };

/** Shows all that a refused edit holds, to reword or leave out before resending. */
export function FixEditScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  const { id } = route.params;
  const navigation = useNavigation();
  const account = useAccount();
  const { locale } = useServices().device;
  const { ids: leftOut, toggle } = useSelection();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [error, setError] = useState<string>();

  const { changes, failure, parts } = useMemo(() => {
    const { queue, current } = account.store.getState().records;
    const queued = queue.find(({ edit }) => edit.id === id);
    const held = queued?.edit.changes ?? [];
    return {
      changes: held,
      failure: queued?.failure,
      parts: partsOf(held, current, locale),
    };
  }, [account, id, locale]);

  async function send(): Promise<void> {
    const revised = revise(changes, { leftOut, texts });
    if (!revised.length) return setError('Keep at least one change');
    await account.retryEdit(id, revised).then(
      () => navigation.goBack(),
      thrown => setError(messageOf(thrown)),
    );
  }

  function draw({
    path,
    field,
    label,
    text,
    detail,
    pictureKey,
  }: Part): ReactElement {
    if (text !== undefined) {
      return (
        <TextField
          stacked
          multiline={text.length > LINE_LENGTH || text.includes('\n')}
          label={label}
          value={texts[path] ?? text}
          error={field && !(path in texts) && failure?.fields?.[field]}
          onChangeText={next => setTexts({ ...texts, [path]: next })}
        />
      );
    }
    if (!field && changes.length === 1) return <Row strong title={label} />;
    return (
      <Row
        strong={!field}
        title={label}
        value={detail}
        leading={pictureKey && <Thumbnail pictureKey={pictureKey} />}
        checked={!leftOut.has(path)}
        onPress={() => toggle(path)}
      />
    );
  }

  const shown = parts.filter(
    ({ path, field }) => !field || !leftOut.has(`${parseInt(path, 10)}`),
  );
  return (
    <ModalScreen
      title="Fix change"
      scroll={false}
      dirty={Object.keys(texts).length > 0}
      confirm={{ label: 'Send', onPress: send }}
      header={
        <Banner
          tone="error"
          title={error ?? failure?.message}
          message="Correct it below, or untick what to leave out."
        />
      }
    >
      <LongList
        data={shown}
        keyExtractor={({ path }) => path}
        contentContainerStyle={CONTENT}
        renderItem={({ item, index }) => (
          <CardCell first={index === 0} last={index === shown.length - 1}>
            {draw(item)}
          </CardCell>
        )}
      />
    </ModalScreen>
  );
}
