import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ScreenLayout} from './ScreenLayout';

/** Replaces a detail screen whose record was deleted, and closes it. */
export function DeletedRecordScreen() {
  const {goBack} = useNavigation();
  useEffect(() => {
    goBack();
  }, [goBack]);
  return (
    <ScreenLayout variant="detail" title="">
      {null}
    </ScreenLayout>
  );
}
