import { Component } from "react";
import { View } from "react-native";

// Fakes of the native views, which store the last region and marker coordinates that they received.

export default class MapView extends Component {
  region = this.props.initialRegion;

  animateToRegion(region) {
    this.region = region;
    this.props.onRegionChangeComplete(region, {});
  }

  render() {
    return <View {...this.props} />;
  }
}

export class Marker extends Component {
  animateMarkerToCoordinate(coordinate) {
    this.animatedCoordinate = coordinate;
  }

  getCoordinate() {
    return this.animatedCoordinate ?? this.props.coordinate;
  }

  render() {
    return <View>{this.props.children}</View>;
  }
}

export const Polyline = ({ testID }) => <View testID={testID} />;

export const UrlTile = () => null;
