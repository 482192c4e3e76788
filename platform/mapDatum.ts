import gcoord from 'gcoord';
import type { LatLng } from 'react-native-maps';
import type { Point } from '../domain/places/geo';

// Maps of the mainland are drawn in GCJ-02, some hundreds of metres from what a GPS receiver says.

export function toMap({ lat, lng }: Point): LatLng {
  const [longitude, latitude] = gcoord.transform<[number, number]>(
    [lng, lat],
    gcoord.WGS84,
    gcoord.GCJ02,
  );
  return { latitude, longitude };
}

export function fromMap({ latitude, longitude }: LatLng): Point {
  const [lng, lat] = gcoord.transform<[number, number]>(
    [longitude, latitude],
    gcoord.GCJ02,
    gcoord.WGS84,
  );
  return { lat, lng };
}
