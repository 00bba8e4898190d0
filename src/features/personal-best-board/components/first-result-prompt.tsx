import type { ReactElement } from 'react';

import { useAppNavigation } from '@core/navigation';
import { Button, Card, Text } from '@shared/components';

export function FirstResultPrompt(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card className="mt-3 gap-3 p-4">
      <Text className="text-muted">
        {"Row any of these to set your first PB. Samples don't count."}
      </Text>
      <Button label="Log a piece" onPress={() => navigation.navigate('PieceEditor')} />
    </Card>
  );
}
