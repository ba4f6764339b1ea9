import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Failure, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBuyPro, useOffer } from '@/lib/hooks/use-billing';

import { RestoreButton } from './RestoreButton';

/** Buy exists only beside the price and its terms. */
export function OfferCard() {
  const { data: offer, error, refetch } = useOffer();
  const buy = useBuyPro();
  return (
    <Card>
      {offer ? (
        <>
          <Text className="text-center text-2xl font-bold">
            {offer.period ? `${offer.price} a ${offer.period}` : offer.price}
          </Text>
          <Text variant="small" tone="muted" className="text-center">
            {offer.terms}
          </Text>
          <Failure error={buy.error} />
          <Button label="Buy" busy={buy.isPending} onPress={() => buy.mutate()} />
        </>
      ) : error ? (
        <Notice tone="destructive" title="The price could not be loaded" message={error.message}>
          <Button label="Try again" variant="outline" onPress={() => void refetch()} />
        </Notice>
      ) : (
        <ActivityIndicator aria-label="Loading the price" className="py-8" />
      )}
      <RestoreButton disabled={buy.isPending} />
    </Card>
  );
}
