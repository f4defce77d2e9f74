import { LIMITS } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { usePostMessageMutation } from '../../../../api/threads';
import { Column, Row, TextInput, ToolButton } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { draftSent, draftTyped } from '../../../../redux/slices/messageDraftsSlice';

const Composer = ({ threadId, readNumber, onSent }) => {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const dispatch = useDispatch();
  const draft = useSelector(state => state.messageDrafts.byThread[threadId]);
  const [post] = usePostMessageMutation();
  const [failure, setFailure] = useState({});
  const hasText = Boolean(draft?.body.trim());

  const finish = () => {
    dispatch(draftSent(draft));
    onSent();
  };
  const fail = message => setFailure({ draftId: draft.id, message });
  const send = async () => {
    const { error } = await post({ ...draft, readNumber });
    if (!error) {
      return finish();
    }
    fail(error.message);
    error.unconfirmed?.known.then(({ outcome }) =>
      outcome === 'saved' ? finish() : fail(t(`messaging.outcome.${outcome}`)),
    );
  };

  return (
    <Row align="flex-start">
      <Column grow>
        <TextInput
          kind="long"
          label={t('messaging.message')}
          value={draft?.body}
          error={failure.draftId === draft?.id ? failure.message : undefined}
          maxLength={LIMITS.messageLength}
          numberOfLines={isShort ? 2 : 4}
          onChange={body => dispatch(draftTyped(threadId, body))}
        />
      </Column>
      <ToolButton
        kind="primary"
        icon="send"
        label={t('messaging.send')}
        disabled={!hasText}
        onPress={send}
      />
    </Row>
  );
};

export default Composer;
