import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { plural, sortByName } from '@almirah/core/basics/text';

import {
  BarButton,
  Card,
  type IconName,
  PushedScreen,
  Row,
} from '../../../components';
import { useRows } from '../../../hooks';
import { useItemCounts } from '../hooks/useItemCounts';

function lifeText(years: number): string {
  if (years === 0) return 'Keeps its value';
  return `Lasts ${plural(years, 'year')}`;
}

export function CategoriesScreen(): ReactElement {
  const navigation = useNavigation();
  const categories = sortByName(useRows('categories'));
  const countOf = useItemCounts('categoryId');

  return (
    <PushedScreen
      title="Categories"
      actions={
        <BarButton
          icon="plus"
          label="Add category"
          onPress={() => navigation.navigate('CategoryForm')}
        />
      }
    >
      <Card>
        {categories.map(({ id, name, icon, colour, defaultLifeYears }) => (
          <Row
            key={id}
            icon={icon as IconName}
            hue={colour}
            title={name}
            subtitle={lifeText(defaultLifeYears)}
            value={countOf(id) ? plural(countOf(id), 'item') : null}
            onPress={() => navigation.navigate('CategoryForm', { id })}
          />
        ))}
      </Card>
    </PushedScreen>
  );
}
