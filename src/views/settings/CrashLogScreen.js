import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {
  clearCrashLog,
  readCrashLog,
  shareCrashLog,
} from '../../redux/appThunks';
import {useFormat} from '../hooks/useFormat';
import {useRunThunk} from '../hooks/useRunThunk';
import EmptyState from '../kit/EmptyState';
import ErrorState from '../kit/ErrorState';
import ListRow from '../kit/ListRow';
import LoadingState from '../kit/LoadingState';
import Notice from '../kit/Notice';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';

const CrashLogScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const {formatDay, formatTime} = useFormat();
  const [{status, entries}, setLog] = useState({status: 'loading'});

  const loadLog = useCallback(
    () =>
      dispatch(readCrashLog()).then(
        oldestFirst =>
          setLog({
            status: oldestFirst.length > 0 ? 'ready' : 'empty',
            entries: [...oldestFirst].reverse(),
          }),
        () => setLog({status: 'error'}),
      ),
    [dispatch],
  );

  useEffect(() => {
    loadLog();
  }, [loadLog]);

  if (status !== 'ready') {
    return (
      <ScreenLayout title={t('crashLog.title')}>
        {status === 'loading' && <LoadingState />}
        {status === 'error' && <ErrorState onRetry={loadLog} />}
        {status === 'empty' && (
          <EmptyState
            icon="task-alt"
            tone="success"
            title={t('crashLog.emptyTitle')}
            message={t('crashLog.message')}
          />
        )}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      isScrollable
      title={t('crashLog.title')}
      footer={
        <>
          <PillButton
            label={t('crashLog.share')}
            icon="share"
            onPress={() => runThunk(shareCrashLog())}
          />
          <PillButton
            label={t('crashLog.clear')}
            variant="text"
            onPress={() => runThunk(clearCrashLog()).then(loadLog)}
          />
        </>
      }
    >
      <Notice icon="lock" message={t('crashLog.message')} />
      <Panel>
        {entries.map(({atMs, scope, name, code}, index) => (
          <ListRow
            key={index}
            accessible
            icon="bug-report"
            tone="danger"
            title={code ?? name}
            subtitle={[formatDay(atMs), formatTime(atMs), scope].join(' · ')}
          />
        ))}
      </Panel>
    </ScreenLayout>
  );
};

export default CrashLogScreen;
