import libraryMock from '@gorhom/bottom-sheet/mock';
import { Portal, PortalProvider } from '@gorhom/portal';
import { Component } from 'react';
import { View } from 'react-native';

/** Like the real modal and unlike the library's mock, renders in a portal while it is presented. */
class BottomSheetModal extends Component {
  state = { isPresented: false };

  present = () => this.#setPresented(true);

  dismiss = () => this.#setPresented(false);

  componentDidUpdate(previousProps, previousState) {
    const { isPresented } = this.state;
    if (isPresented === previousState.isPresented) return;
    this.props.onChange?.(isPresented ? 0 : -1);
    if (!isPresented) this.props.onDismiss?.();
  }

  #setPresented(isPresented) {
    this.setState({ isPresented });
  }

  render() {
    if (!this.state.isPresented) return null;
    return (
      <Portal>
        <View>{this.props.children}</View>
      </Portal>
    );
  }
}

export const bottomSheetMock = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetView: View,
  BottomSheetModalProvider: PortalProvider,
};
