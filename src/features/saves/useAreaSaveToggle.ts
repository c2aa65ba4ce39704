import {useServices} from '../../services/ServicesProvider';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {type ActiveArea, setRadiusMiles} from '../area/areaSlice';
import {isSameArea} from './areaMatching';
import {removeItem, saveItem} from './saveActions';
import {selectSavedAreas} from './selectors';

interface AreaSaveToggle {
  isSaved: boolean;
  /** The saved radius, or the radius that saving would store. */
  radiusMiles: number;
  toggleSave: () => void;
  changeRadius: (radiusMiles: number) => void;
}

export function useAreaSaveToggle(area: ActiveArea): AreaSaveToggle {
  const dispatch = useAppDispatch();
  const {generateUuid} = useServices();
  const savedArea = useAppSelector(selectSavedAreas).find(candidate => isSameArea(candidate, area));
  return {
    isSaved: savedArea !== undefined,
    radiusMiles: (savedArea ?? area).radiusMiles,
    toggleSave() {
      dispatch(
        savedArea
          ? removeItem({kind: 'area', value: savedArea})
          : saveItem({kind: 'area', value: {...area, id: generateUuid()}}),
      );
    },
    changeRadius(radiusMiles) {
      dispatch(setRadiusMiles(radiusMiles));
      if (savedArea) {
        dispatch(saveItem({kind: 'area', value: {...savedArea, radiusMiles}}));
      }
    },
  };
}
