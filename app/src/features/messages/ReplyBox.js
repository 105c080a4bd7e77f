import { LIMITS } from '@fieldjob/domain/limits';
import { characterCount, checkReply } from '@fieldjob/domain/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, FieldError, Row, Text, TextField } from '../../controls';
import { formatNumber } from '../../locales/format';
import { problemText } from '../../locales/problemText';
import { selectReplyDraft } from '../../store/messages/selectors';
import { editReply, sendReply } from '../../store/messages/thunks';
import { selectUnsentWrite } from '../../store/outbox';
import { makeStyles } from '../../theme';

const COUNT_FROM = LIMITS.messageCharacters * 0.9;

export const ReplyBox = ({ threadId }) => {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const dispatch = useDispatch();
  const { id, body = '' } =
    useSelector(state => selectReplyDraft(state, threadId)) ?? {};
  const refusal = useSelector(
    state => selectUnsentWrite(state, 'messages', id)?.problem,
  );
  const [problem, setProblem] = useState();
  const length = characterCount(body);

  const edit = text => {
    setProblem(undefined);
    dispatch(editReply(threadId, text));
  };
  const send = () => {
    const [first] = checkReply({ body });
    setProblem(first);
    if (!first) dispatch(sendReply(threadId));
  };

  return (
    <>
      <FieldError message={problem ? problemText(problem) : refusal?.message} />
      <Row style={styles.row}>
        <TextField
          hideLabel
          grows
          label={t('reply')}
          placeholder={t('reply')}
          value={body}
          onChangeText={edit}
          style={styles.field}
          boxStyle={styles.box}
        />
        <Button title={t('send')} icon="send" onPress={send} />
      </Row>
      {length >= COUNT_FROM && (
        <Text
          variant="caption"
          color={length > LIMITS.messageCharacters ? 'danger' : 'muted'}
        >
          {t('length', {
            length: formatNumber(length),
            max: formatNumber(LIMITS.messageCharacters),
          })}
        </Text>
      )}
    </>
  );
};

const useStyles = makeStyles(() => ({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  box: { maxHeight: 160, alignItems: 'stretch' },
}));
