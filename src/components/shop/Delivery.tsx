import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GearOrder } from '../../../domain/shop/order';
import { Row, RowGroup, Txt } from '../ui';
import { AddressRow } from './AddressRow';

export function Delivery({ order: { address, shipment } }: { order: GearOrder }): ReactNode {
  if (!address) return null;
  return (
    <RowGroup>
      {shipment && (
        <Row
          icon={Truck}
          label={shipment.carrier}
          trailing={
            <Txt selectable kind="fact" style={styles.number}>
              {shipment.trackingNumber}
            </Txt>
          }
        />
      )}
      <AddressRow address={address} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ number: { maxWidth: '55%' } });
