import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import type {HeroButtonVariant} from '../../components/HeroPage';
import {IconButton} from '../../components/IconButton';
import {type SharedPage, sharePage} from '../../features/links/shareLinks';
import {useAppDispatch} from '../../store/hooks';

interface ShareButtonProps {
  page: SharedPage;
  variant: HeroButtonVariant;
}

export function ShareButton({page, variant}: ShareButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'}
      accessibilityLabel="Share"
      variant={variant}
      onPress={() => dispatch(sharePage(page))}
    />
  );
}
