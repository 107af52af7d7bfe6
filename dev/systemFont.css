/* On Linux, the system font stacks of the app and of the editor page resolve to Roboto. Inter is closer to a phone's. */
@font-face {
  font-family: Roboto;
  font-weight: 300;
  src: local('Inter Light'), local('Inter-Light'), local('Roboto Light');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter Regular'), local('Inter-Regular'), local('Roboto');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter Semi Bold'), local('Inter-SemiBold'), local('Roboto Medium');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter Bold'), local('Inter-Bold'), local('Roboto Bold');
}
